import type * as en from '../en';

export const contactImport: typeof en.contactImport = {
  title: 'Importar contactos',
  introTitle: 'Trae tus contactos',
  intro:
    'Elige un archivo vCard o un CSV de Google, Outlook, HubSpot o una hoja de cálculo. Verás una vista previa antes de añadir nada.',
  chooseFile: 'Elegir archivo',
  chooseOtherFile: 'Elegir otro archivo',
  failed: 'No pudimos leer este archivo',
  fileErrors: {
    too_large: 'Ocupa más de 20 MB. Exporta los contactos sin fotos o divide el archivo.',
    unsupported_file:
      'Usa un vCard o un CSV con encabezados como Nombre y Correo. Guarda antes el archivo de Excel como CSV.',
    malformed_csv: 'El CSV está dañado, quizá por unas comillas sin cerrar. Expórtalo de nuevo.',
    too_many_contacts: 'Tiene más de 20 000 contactos. Divídelo en archivos más pequeños.',
  },
  preview: 'Vista previa',
  otherFile: 'Otro archivo',
  groups: {
    contacts: 'Por añadir ({{count}})',
    newCompanyNames: 'Empresas nuevas ({{count}})',
    duplicates: 'Duplicados ({{count}})',
    rowErrors: 'Problemas ({{count}})',
  },
  hints: {
    contacts: 'No se añade nada hasta que confirmes.',
    newCompanyNames: 'Estas empresas se crean con sus contactos.',
    duplicates: 'Estas filas se omiten. Ningún contacto existente cambia.',
    rowErrors: 'Estas filas se omiten. Puedes corregirlas e importar el archivo de nuevo.',
  },
  noRows: 'No hay en este archivo.',
  nothingNew: 'Este archivo no tiene contactos nuevos.',
  row: 'Fila {{rowNumber}}',
  earlierRow: 'la fila {{rowNumber}}',
  phoneInNotes: 'Teléfono guardado en las notas',
  matches: {
    email: 'Mismo correo que {{match}}',
    phone: 'Mismo teléfono que {{match}}',
    name: 'Mismo nombre que {{match}}',
  },
  rowErrors: {
    invalid_email: 'El correo no es válido',
    missing_name: 'Falta el nombre',
    name_too_long: 'El nombre es demasiado largo',
    company_too_long: 'El nombre de la empresa es demasiado largo',
    notes_too_long: 'Las notas son demasiado largas',
    damaged_card: 'La tarjeta está dañada',
  },
  confirm_one: 'Importar {{count}} contacto',
  confirm_other: 'Importar {{count}} contactos',
  imported_one: '{{count}} contacto importado.',
  imported_other: '{{count}} contactos importados.',
  alreadyImported: 'Estos contactos ya están en tu cuenta.',
};
