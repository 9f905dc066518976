import { useEffect, useMemo, useState } from 'react';

import { loadSearchIndex, searchVerses } from '../../data/searchIndex';
import { compileQuery } from '../../utils/searchText';

/** Returns `{ compiledQuery, verseKeys, isIndexing }`. The first search builds the index. */
export function useVerseSearch(query, language) {
  const [loadedIndex, setLoadedIndex] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadSearchIndex(language).then((entries) => {
      if (isCurrent) setLoadedIndex({ language, entries });
    });
    return () => {
      isCurrent = false;
    };
  }, [language]);

  const entries = loadedIndex?.language === language ? loadedIndex.entries : null;
  return useMemo(() => {
    const compiledQuery = compileQuery(query);
    const verseKeys = compiledQuery && entries ? searchVerses(entries, compiledQuery) : [];
    return { compiledQuery, verseKeys, isIndexing: Boolean(compiledQuery) && !entries };
  }, [query, entries]);
}
