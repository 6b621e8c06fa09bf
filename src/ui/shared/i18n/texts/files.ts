import { defineTexts } from '../defineTexts';

export const fileTexts = defineTexts({
  en: {
    addDocument: 'Add a document',
    addPhoto: 'Add a photo',
    chooseImage: 'Choose an image',
    image: 'Image',
    imagePosition: '{{position}} of {{total}}',
    pdf: 'PDF document',
    pickFailed: "That file couldn't be opened. Choose another one.",
    remove: 'Remove {{name}}',
    replaceDocument: 'Replace document',
    replaceImage: 'Replace image',
    cancelUpload: 'Cancel upload',
    uploading: 'Uploading {{name}}',
  },
  nl: {
    addDocument: 'Document toevoegen',
    addPhoto: 'Foto toevoegen',
    chooseImage: 'Afbeelding kiezen',
    image: 'Afbeelding',
    imagePosition: '{{position}} van {{total}}',
    pdf: 'PDF-document',
    pickFailed: 'Dat bestand kon niet worden geopend. Kies een ander.',
    remove: '{{name}} verwijderen',
    replaceDocument: 'Document vervangen',
    replaceImage: 'Afbeelding vervangen',
    cancelUpload: 'Uploaden annuleren',
    uploading: '{{name}} wordt geüpload',
  },
});
