import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { QUERY_TEXT } from '../../constants/text/queryText';
import { layoutStyles } from '../../theme/layoutStyles';

interface SuggestionChipsProps {
  suggestions: string[];
  typedText: string;
  onSelect: (suggestion: string) => void;
}

/** One line that scrolls, so that it fits between its field and the keyboard. */
export function SuggestionChips({
  suggestions,
  typedText,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const otherSuggestions = suggestions.filter((suggestion) => suggestion !== typedText);
  if (otherSuggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={QUERY_TEXT.suggestions}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={layoutStyles.row}
    >
      {otherSuggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}
