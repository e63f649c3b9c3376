import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { chooseOption } from '../../components/dialog/chooseOption';
import { TextField } from '../../components/form/TextField';
import { useField } from '../../components/form/useField';
import { IconButton } from '../../components/IconButton';
import { useInputStyles } from '../../components/Input';
import { useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { ElephantValues } from '../../rules/elephants';
import { listHerdNames } from '../../services/elephants/queries';

/** A new herd is typed. An existing one can be picked. */
export function HerdField({
  control,
}: {
  control: Control<ElephantValues>;
}): ReactElement {
  const styles = useInputStyles();
  const { dialogs } = useAppStores();
  const { data: herds = [] } = useLiveQuery(listHerdNames);
  const label = t('elephants.herd');
  const { value, setValue } = useField<ElephantValues, string>({
    control,
    name: 'herd',
    label,
  });

  async function pickHerd(): Promise<void> {
    const choice = await chooseOption(
      dialogs,
      label,
      herds.map((herd) => ({ value: herd, label: herd })),
      value,
    );
    setValue(choice?.value ?? value);
  }

  return (
    <TextField
      control={control}
      name="herd"
      label={label}
      autoCapitalize="words"
      trailing={
        herds.length > 0 && (
          <View style={styles.trailingButton}>
            <IconButton
              icon="chevron-down"
              accessibleName={t('elephants.chooseHerd')}
              onPress={pickHerd}
            />
          </View>
        )
      }
    />
  );
}
