declare module '*.png' {
  const image: number;
  export default image;
}

declare module '*.ttf' {
  /** Imported only by the browser build, where an asset is its address. */
  const address: string;
  export default address;
}
