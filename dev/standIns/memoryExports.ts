import type {
  FileSystem,
  PdfGenerator,
  PickedFile,
  ShareSheet,
} from '../../src/shared/services';

export type SharedFile = { path: string; mimeType: string; text: string };

export type MemoryExports = {
  pdfGenerator: PdfGenerator;
  shareSheet: ShareSheet;
  fileSystem: FileSystem;
  /** The export cache, by path. A PDF's text is its HTML. */
  files: Map<string, string>;
  faults: { failsPdf: boolean; failsShare: boolean };
};

/** What stands for the system's share sheet and document picker. */
export type SystemDialogs = {
  onFileShared(file: SharedFile): void;
  onTextShared(text: string): void;
  /** Resolves with `null` when the user cancels. */
  pickFile(): Promise<{ size: number; text(): Promise<string> } | null>;
};

export function createMemoryExports(dialogs: SystemDialogs): MemoryExports {
  const files = new Map<string, string>();
  const faults = { failsPdf: false, failsShare: false };

  function throwIfFaulty(fault: keyof typeof faults): void {
    if (faults[fault]) {
      throw new Error(`Export call rejected: ${fault} is true.`);
    }
  }

  async function writeExportFile(
    fileName: string,
    text: string,
  ): Promise<string> {
    const path = `/exports/${fileName}`;
    files.set(path, text);
    return path;
  }

  return {
    files,
    faults,
    pdfGenerator: {
      async generatePdf({ html, fileName }) {
        throwIfFaulty('failsPdf');
        return writeExportFile(`${fileName}.pdf`, html);
      },
    },
    shareSheet: {
      async shareFile({ path, mimeType }) {
        throwIfFaulty('failsShare');
        const text = files.get(path);
        if (text === undefined) {
          throw new Error(`No export file exists at path ${path}.`);
        }
        dialogs.onFileShared({ path, mimeType, text });
      },
      async shareText(text) {
        throwIfFaulty('failsShare');
        dialogs.onTextShared(text);
      },
    },
    fileSystem: {
      writeExportFile,
      deleteExportFiles: async () => files.clear(),
      async pickTextFile({ maxBytes }): Promise<PickedFile> {
        const file = await dialogs.pickFile();
        if (file === null) {
          return { status: 'cancelled' };
        }
        return file.size > maxBytes
          ? { status: 'tooLarge' }
          : { status: 'picked', text: await file.text() };
      },
    },
  };
}
