import {mdiBellOutline} from '@mdi/js';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useAppNavigation} from 'navigation/routes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {color, radius, space} from 'theme/tokens';

export function InboxBell({unread}: {unread: number}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View>
      <IconButton
        icon={mdiBellOutline}
        label={unread ? t('home.unread', {unread}) : t('common.menu.Inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unread > 0 && (
        <Count aria-hidden>
          <Text
            bold
            variant="caption"
            color="onInverse"
            align="center"
            allowFontScaling={false}>
            {unread > 9 ? '9+' : unread}
          </Text>
        </Count>
      )}
    </View>
  );
}

// The usual badge is orange, which the header would swallow.
const Count = styled(View)`
  position: absolute;
  top: ${space(1.5)};
  right: ${space(1)};
  min-width: ${space(4)};
  padding: 0 ${space(1)};
  border-radius: ${radius('round')};
  background-color: ${color('inverse')};
  pointer-events: none;
`;
