declare module '*.css';
declare module '*.png' {
  const image: number;
  export default image;
}
declare module '*.html' {
  const asset: number;
  export default asset;
}
