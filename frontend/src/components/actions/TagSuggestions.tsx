import { View } from 'react-native';

import { useTagNames } from '../../hooks/useTagNames';
import { layout } from '../../styles/layout';
import { includesText } from '../../utils/text';
import { Chip } from '../common/Chip';

const MAX_SUGGESTION_COUNT = 8;

interface TagSuggestionsProps {
  search: string;
  onSelect(tag: string): void;
}

/** Chips for the existing tags that contain `search`. */
export function TagSuggestions({ search, onSelect }: TagSuggestionsProps) {
  const tags = useTagNames().filter((tag) => includesText(tag, search));
  if (tags.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {tags.slice(0, MAX_SUGGESTION_COUNT).map((tag) => (
        <Chip key={tag} icon="tag-outline" label={tag} onPress={() => onSelect(tag)} />
      ))}
    </View>
  );
}
