import type { DocumentService } from '../../src/services/documents/types';

const FRAME_ID = 'printed-document';

/** Loads the document in a hidden frame. The print dialog stands in for the share sheet. */
export const browserDocuments: DocumentService = {
  async createPdf({ html, fileName }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    await new Promise((loaded) => {
      frame.addEventListener('load', loaded);
      document.body.append(frame);
    });
    return { share: async () => frame.contentWindow?.print() };
  },
};

export const failingDocuments: DocumentService = {
  createPdf: () => Promise.reject(new Error('The conversion was switched off')),
};
