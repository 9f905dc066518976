import { Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme';
import { markMatchedWords } from '../../utils/searchText';

const CONTEXT_WORD_COUNT = 6;
const ELLIPSIS = { text: '…', isMatch: false };

/** Cuts `words` to `maxWordCount`, starting shortly before the first match. */
function selectWords(words, maxWordCount) {
  const firstMatchIndex = words.findIndex(({ isMatch }) => isMatch);
  const start = Math.max(
    0,
    Math.min(firstMatchIndex - CONTEXT_WORD_COUNT, words.length - maxWordCount),
  );
  const end = start + maxWordCount;
  return [
    ...(start > 0 ? [ELLIPSIS] : []),
    ...words.slice(start, end),
    ...(end < words.length ? [ELLIPSIS] : []),
  ];
}

function joinIntoRuns(words) {
  const runs = [];
  for (const { text, isMatch } of words) {
    const previousRun = runs[runs.length - 1];
    if (previousRun?.isMatch === isMatch) previousRun.text += ` ${text}`;
    else runs.push({ text, isMatch });
  }
  return runs;
}

/** Up to `maxWordCount` words of `text`, with the matches of the optional `compiledQuery` marked. */
export function Excerpt({ text, compiledQuery, maxWordCount, ...textProps }) {
  const styles = useStyles();
  const words = compiledQuery
    ? markMatchedWords(text, compiledQuery)
    : text.split(' ').map((word) => ({ text: word, isMatch: false }));
  return (
    <AppText {...textProps}>
      {joinIntoRuns(selectWords(words, maxWordCount)).map((run, index) => (
        <Text key={index}>
          {index > 0 && ' '}
          {run.isMatch ? (
            <Text testID="search-match" style={styles.match}>
              {run.text}
            </Text>
          ) : (
            run.text
          )}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.goldText, backgroundColor: colors.goldTint },
}));
