/** Metro turns an imported asset into its index in the asset registry. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
