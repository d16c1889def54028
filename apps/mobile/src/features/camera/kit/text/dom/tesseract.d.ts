declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  export interface Tesseract {
    /** Each of these two returns 0 on success. */
    Init(dataPath: null, language: string, engineMode: number): number;
    /** Reads the file `/input`. */
    SetImageFile(exifOrientation: number, radians: number): number;
    SetVariable(name: string, value: string): boolean;
    Recognize(monitor: null): number;
    GetUTF8Text(): string;
    GetTSVText(page: number): string;
    /** From 0 to 100. */
    MeanTextConf(): number;
  }

  export interface Core {
    FS: { writeFile(path: string, bytes: Uint8Array): void };
    TessBaseAPI: new () => Tesseract;
  }

  export default function createCore(settings: {
    instantiateWasm: (
      imports: WebAssembly.Imports,
      done: (instance: WebAssembly.Instance) => void,
    ) => void;
    TesseractProgress: (percent: number) => void;
    printErr: (line: string) => void;
  }): Promise<Core>;
}
