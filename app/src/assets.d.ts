declare module '*.ttf' {
  /** Metro's handle on the file. */
  const asset: number;
  export default asset;
}
