import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { RADIUS } from '@/lib/theme/metrics';

interface NameFieldProps {
  name: string;
  errorMessage: string | null;
  onChangeName: (name: string) => void;
  onSubmit: () => void;
}

/** The keyboard stays open after a name is added, ready for the next. */
export function NameField({ name, errorMessage, onChangeName, onSubmit }: NameFieldProps) {
  return (
    <TextField
      label="Player name"
      placeholder="Add a name"
      value={name}
      errorMessage={errorMessage}
      autoCapitalize="words"
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={onChangeName}
      onSubmitEditing={onSubmit}
      accessory={
        <Chip isRepeatable onPress={onSubmit} style={styles.addButton}>
          <Text variant="button" color="accentText">
            Add
          </Text>
        </Chip>
      }
    />
  );
}

const styles = StyleSheet.create({
  addButton: { flexGrow: 1, paddingHorizontal: 18, borderRadius: RADIUS.control },
});
