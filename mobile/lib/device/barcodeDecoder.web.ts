import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

const overrides = { locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri };

/** Left alone, expo-camera fetches its decoder from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides });
}
