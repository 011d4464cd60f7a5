import type { Localized } from '../../domain/locale.ts';

interface LegalSection {
  heading: string;
  paragraphs?: string[];
  items?: string[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export interface LegalParty {
  operatorName: string;
  operatorRfc: string;
}

export type LegalText = Localized<(party: LegalParty) => LegalDocument>;

export const legalPageText: Localized<{ version: (date: string) => string; navigation: string }> = {
  es: { version: (date) => `Versión del ${date}`, navigation: 'Documentos legales' },
  en: { version: (date) => `Version of ${date}`, navigation: 'Legal documents' },
};
