// Metro resolves a data file to an asset id, which `AssetReader.readBytes` takes.
declare module '*.bin' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.zip' {
  const moduleId: number;
  export default moduleId;
}
