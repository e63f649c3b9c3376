import { observer } from 'mobx-react-lite';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { isPinRequired } from '../../rules/permissions';
import { getInitials } from '../../rules/staff';
import { RADIUS } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows who is on, with a padlock for a locked manager, and opens Who's On. */
export const Avatar = observer(function AvatarButton() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { staff, actor } = useAppStores().session;
  const person = staff ?? { name: t('enums.role.manager'), callSign: '' };
  return (
    <Touchable
      aria-label={t('whosOn.avatar', { name: person.name })}
      onPress={() => navigation.navigate('WhosOn')}
      style={styles.avatar}
    >
      <Text isBold variant="detail" maxFontSizeMultiplier={1}>
        {getInitials(person)}
      </Text>
      {isPinRequired(actor, 'staff') && <Icon name="lock" size={12} />}
    </Touchable>
  );
});

const useStyles = defineThemedStyles((palette) => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    justifyContent: 'center',
  },
}));
