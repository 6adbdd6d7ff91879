// Metro turns an imported image into an asset number, and Vite into a URL.
declare module '*.png' {
  const source: number | string;
  export default source;
}
declare module '*.jpg' {
  export { default } from '*.png';
}
