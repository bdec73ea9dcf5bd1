// In the web build, an imported asset is its address.
declare module '*.ttf' {
  const uri: string
  export default uri
}

declare module '*.wasm' {
  const uri: string
  export default uri
}
