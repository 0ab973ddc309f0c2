import { formatShareCode, formatShareMessage, type Share } from '@hangboard/core';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toasts';
import { COLORS_BY_SCHEME, RADII, SPACING } from '../../ui/tokens';

const QR_CODE_SIZE = 168;
// Scanners expect dark modules on a light ground, in both themes.
const QR_COLORS = COLORS_BY_SCHEME.light;

export function ShareCodeCard({ share }: { share: Share }): ReactNode {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const qrCodeSvg = renderSVG(share.url, { ecc: 'M', border: 0, blackColor: QR_COLORS.text });

  async function copyText(text: string, message: string): Promise<void> {
    await clipboard.writeText(text);
    showToast({ message });
  }

  return (
    <Card style={styles.card}>
      <Text variant="headline" align="center">
        {share.planName}
      </Text>
      <View accessible role="img" aria-label="QR code of the link" style={styles.qrFrame}>
        <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <Column>
        <Text variant="numeralLarge" align="center" selectable testID="share-code">
          {formatShareCode(share.code)}
        </Text>
        <Text variant="caption" color="textMuted" align="center" selectable>
          {share.url}
        </Text>
      </Column>
      <Row gap="sm" justify="center" isWrapping>
        <Button
          variant="secondary"
          size="small"
          icon={Copy}
          label="Copy code"
          onPress={() => void copyText(formatShareCode(share.code), 'Code copied')}
        />
        <Button
          variant="secondary"
          size="small"
          icon={Link}
          label="Copy link"
          onPress={() => void copyText(share.url, 'Link copied')}
        />
      </Row>
    </Card>
  );
}

export function SendShareButton({ share }: { share: Share }): ReactNode {
  const { shareSheet } = useServices();
  const showToast = useShowToast();

  function sendShare(): void {
    shareSheet
      .shareText(formatShareMessage(share))
      .catch(() => showToast({ message: "Couldn't open sharing. Copy the link instead." }));
  }

  return <Button icon={ShareIcon} label="Send to a friend" onPress={sendShare} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl },
  qrFrame: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: QR_COLORS.surface,
  },
});
