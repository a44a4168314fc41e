import type * as en from '../en';

export const contactImport: typeof en.contactImport = {
  title: 'Importar contatos',
  introTitle: 'Traga seus contatos',
  intro:
    'Escolha um arquivo vCard ou um CSV do Google, Outlook, HubSpot ou de uma planilha. Você vê uma prévia antes de adicionar.',
  chooseFile: 'Escolher arquivo',
  chooseOtherFile: 'Escolher outro arquivo',
  failed: 'Não conseguimos ler este arquivo',
  fileErrors: {
    too_large: 'Ele tem mais de 20 MB. Exporte os contatos sem fotos ou divida o arquivo.',
    unsupported_file:
      'Use um vCard ou um CSV com cabeçalhos como Nome e E-mail. Salve um arquivo do Excel como CSV antes.',
    malformed_csv: 'O CSV está danificado, talvez por aspas sem fechar. Exporte-o de novo.',
    too_many_contacts: 'Ele tem mais de 20.000 contatos. Divida-o em arquivos menores.',
  },
  preview: 'Prévia',
  otherFile: 'Outro arquivo',
  groups: {
    contacts: 'A adicionar ({{count}})',
    newCompanyNames: 'Empresas novas ({{count}})',
    duplicates: 'Duplicados ({{count}})',
    rowErrors: 'Problemas ({{count}})',
  },
  hints: {
    contacts: 'Nada é adicionado até você confirmar.',
    newCompanyNames: 'Estas empresas são criadas com seus contatos.',
    duplicates: 'Estas linhas são ignoradas. Nenhum contato existente muda.',
    rowErrors: 'Estas linhas são ignoradas. Você pode corrigi-las e importar o arquivo de novo.',
  },
  noRows: 'Nada disso neste arquivo.',
  nothingNew: 'Este arquivo não tem contatos novos.',
  row: 'Linha {{rowNumber}}',
  earlierRow: 'a linha {{rowNumber}}',
  phoneInNotes: 'Telefone guardado nas notas',
  matches: {
    email: 'Mesmo e-mail que {{match}}',
    phone: 'Mesmo telefone que {{match}}',
    name: 'Mesmo nome que {{match}}',
  },
  rowErrors: {
    invalid_email: 'O e-mail não é válido',
    missing_name: 'Falta o nome',
    name_too_long: 'O nome é longo demais',
    company_too_long: 'O nome da empresa é longo demais',
    notes_too_long: 'As notas são longas demais',
    damaged_card: 'O cartão está danificado',
  },
  confirm_one: 'Importar {{count}} contato',
  confirm_other: 'Importar {{count}} contatos',
  imported_one: '{{count}} contato importado.',
  imported_other: '{{count}} contatos importados.',
  alreadyImported: 'Estes contatos já estão na sua conta.',
};
