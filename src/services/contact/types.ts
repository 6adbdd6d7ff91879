export type OpenResult = 'opened' | 'unavailable';

/** Numbers arrive as the manufacturer's config writes them: "+44 7700 900123". */
export interface ContactService {
  openWhatsApp(number: string, text: string): Promise<OpenResult>;
  call(number: string): Promise<OpenResult>;
  copy(text: string): Promise<void>;
}
