/** Metro turns a font or sound file into the number of its asset. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
