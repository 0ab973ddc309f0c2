import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toasts';
import { TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const PAGES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy notice', path: '/privacy' },
];

export function LegalLinks(): ReactNode {
  const { links, serverUrl } = useServices();
  const showToast = useShowToast();

  function openPage(url: string): void {
    links.openUrl(url).catch(() => showToast({ message: `Couldn't open ${url}` }));
  }

  return (
    <Row gap="xl" justify="center" isWrapping>
      {PAGES.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          style={styles.link}
          onPress={() => openPage(serverUrl + path)}
        >
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  label: { textDecorationLine: 'underline' },
});
