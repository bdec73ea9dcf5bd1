// In the web build, an imported asset is its address.
declare module '*.wasm' {
  const uri: string
  export default uri
}
