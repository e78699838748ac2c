import { suggestTags, tagsInUse, tagsOf, withTags, type TypedTags } from '@booth/core/inventory/tags';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { radius, space, touchTarget } from '@/constants/layout';
import { useRows } from '@/hooks/useBooks';
import { themedStyles } from '@/hooks/useTheme';

const suggestionCount = 6;

interface TagInputProps {
  value: TypedTags;
  onChange: (value: TypedTags) => void;
  error?: string;
}

export function TagInput({ value, onChange, error }: TagInputProps) {
  const styles = useStyles();
  const inUse = tagsInUse(useRows('items'));
  const suggestions = suggestTags(inUse, value).slice(0, suggestionCount);
  const finish = (typed: TypedTags) => onChange({ chosen: tagsOf(typed), typing: '' });

  return (
    <Stack gap="sm">
      <TextField
        label="Tags"
        placeholder="Pyrex, mid-century…"
        error={error}
        value={value.typing}
        onChangeText={(typing) => (typing.includes(',') ? finish : onChange)({ ...value, typing })}
        onSubmitEditing={() => finish(value)}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoComplete="off"
      />
      {value.chosen.length + suggestions.length > 0 && (
        <Inline>
          {value.chosen.map((tag) => (
            <Touchable
              key={tag}
              aria-label={`Take off the tag ${tag}`}
              onPress={() => onChange({ ...value, chosen: value.chosen.filter((other) => other !== tag) })}
              style={styles.chosen}
            >
              <Text variant="label" tone="purple" style={styles.tag}>
                {tag}
              </Text>
              <Icon name="close" size={18} tone="purple" />
            </Touchable>
          ))}
          {suggestions.map(({ tag }) => (
            <Chip
              key={tag}
              label={tag}
              icon="add"
              tone="purple"
              onPress={() => onChange({ chosen: withTags(value.chosen, [tag]), typing: '' })}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    backgroundColor: tones.purple.ground,
  },
  tag: { flexShrink: 1 },
}));
