/** The one call of pngjs that the icons need. The package ships no types. */
declare module 'pngjs' {
  export const PNG: {
    sync: {
      write(
        image: { width: number; height: number; data: Buffer },
        options: { colorType: number },
      ): Buffer;
    };
  };
}
