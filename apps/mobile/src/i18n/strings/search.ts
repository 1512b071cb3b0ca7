import { defineStrings } from '@/i18n';

export const searchStrings = defineStrings({
  en: {
    search: 'Search',
    placeholder: 'Name, number or message',
    clear: 'Clear search',
    nothingFound: 'Nothing found',
    nothingFoundHelp: 'Try the start of a name, 4 or more digits of a number, or words from a message.',
  },
  es: {
    search: 'Buscar',
    placeholder: 'Nombre, número o texto',
    clear: 'Borrar la búsqueda',
    nothingFound: 'Sin resultados',
    nothingFoundHelp:
      'Prueba con el inicio de un nombre, 4 o más cifras de un número o palabras de un mensaje.',
  },
});
