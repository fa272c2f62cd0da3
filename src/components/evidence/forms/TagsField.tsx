import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListTagsQuery } from '../../../store/evidenceApi';
import { spacing } from '../../../theme/metrics';
import { toggleMember } from '../../../utils/arrays';
import { normalizeTags, toTagKey } from '../../../utils/tags';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { TagsValue } from './evidenceFormSchemas';

const MAX_SUGGESTION_COUNT = 8;

interface TagsFieldProps {
  caseId: string;
  value: TagsValue;
  error?: string;
  onChange(value: TagsValue): void;
}

export function TagsField({ caseId, value, error, onChange }: TagsFieldProps): ReactNode {
  const { data: knownTags = [] } = useListTagsQuery(caseId);
  const { confirmedTags, text } = value;
  const suggestions = knownTags
    .filter(tag => !confirmedTags.includes(tag) && toTagKey(tag).includes(toTagKey(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
  // Only one line of chips fits above the keyboard, and completions take it.
  const visibleTags = text !== '' && suggestions.length > 0 ? [] : confirmedTags;

  function addTags(tags: string[], remainingText = ''): void {
    onChange({
      confirmedTags: normalizeTags([...confirmedTags, ...tags], knownTags),
      text: remainingText,
    });
  }

  function handleChangeText(typedText: string): void {
    const tags = typedText.split(/,\s*/);
    const remainingText = tags.pop();
    addTags(tags, remainingText);
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Tags"
        isOptional
        placeholder="For example, school or house"
        value={text}
        error={error}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={handleChangeText}
        onSubmitEditing={() => addTags([text])}
        trailing={
          text.trim() !== '' && (
            <IconButton
              icon="plus"
              color="primary"
              label="Add tag"
              onPress={() => addTags([text])}
            />
          )
        }
      />
      <ChipGroup>
        {visibleTags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            icon="close"
            isSelected
            onPress={() => onChange({ confirmedTags: toggleMember(confirmedTags, tag), text })}
          />
        ))}
        {suggestions.map(tag => (
          <Chip key={tag} label={tag} icon="plus" onPress={() => addTags([tag])} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
