/** Stands in for expo-file-system's native side, on real files. It follows the library's documented errors. */
import { Blob } from 'node:buffer';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

type Place = string | { uri: string };

const pathOf = (...places: Place[]) =>
  join(...places.map((place) => (typeof place === 'string' ? place : place.uri).replace('file://', '')));

export class File extends Blob {
  uri: string;

  constructor(...places: Place[]) {
    const path = pathOf(...places);
    super(fs.existsSync(path) ? [fs.readFileSync(path)] : []);
    this.uri = `file://${path}`;
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return fs.existsSync(pathOf(this));
  }

  create() {
    fs.writeFileSync(pathOf(this), '');
  }

  write(contents: string | Uint8Array) {
    fs.writeFileSync(pathOf(this), contents);
  }

  delete() {
    fs.rmSync(pathOf(this));
  }

  async move(to: File) {
    fs.renameSync(pathOf(this), pathOf(to));
    this.uri = to.uri;
  }
}

export class Directory {
  readonly uri: string;

  constructor(...places: Place[]) {
    this.uri = `file://${pathOf(...places)}`;
  }

  get exists() {
    return fs.existsSync(pathOf(this));
  }

  create({ idempotent = false } = {}) {
    if (!this.exists || !idempotent) fs.mkdirSync(pathOf(this));
  }

  list() {
    return fs.readdirSync(pathOf(this)).map((name) => new File(this, name));
  }

  delete() {
    fs.rmSync(pathOf(this), { recursive: true });
  }
}

const newFolder = () => new Directory(fs.mkdtempSync(join(tmpdir(), 'booth-phone-')));

export const Paths = { document: newFolder(), cache: newFolder() };

/** What iOS does when the app is updated. */
export function moveDocumentsFolder() {
  const moved = newFolder();
  fs.renameSync(pathOf(Paths.document), pathOf(moved));
  Paths.document = moved;
}
