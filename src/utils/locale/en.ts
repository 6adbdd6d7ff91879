export const en = {
  role: { tagline: 'From walls to blocks, pallets and a quote.' },
};
