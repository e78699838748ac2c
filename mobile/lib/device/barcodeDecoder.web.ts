import { Asset } from 'expo-asset';

const overrides = { locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri };

/**
 * Left alone, expo-camera fetches its decoder from a CDN. It imports the same module lazily, after this does;
 * a static import here would put the module in the start-up script.
 */
export function prepareBarcodeDecoder(): void {
  void import('barcode-detector').then(({ prepareZXingModule }) => prepareZXingModule({ overrides }));
}
