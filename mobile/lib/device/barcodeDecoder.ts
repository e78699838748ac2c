/** A phone decodes barcodes itself. */
export function prepareBarcodeDecoder(): void {}
