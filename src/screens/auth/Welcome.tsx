import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, spacing, useHasLargeText, useTheme } from '../../components/theme';
import { Drawing, Logo, Row, Text } from '../../components/ui';
import { useT } from '../../utils/i18n';
import { houseScene, sceneSize } from './houseScene';

/** The app's name over a house being extended. It takes only the height that the form leaves. */
export function Welcome(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { dark } = useTheme();
  const hasLargeText = useHasLargeText();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.min(room.width / sceneSize.width, room.height / sceneSize.height);

  const name = (
    <Row>
      <Logo size={32} />
      <Text variant="title">{t('common.appName')}</Text>
    </Row>
  );
  if (hasLargeText) return name;
  return (
    <View style={styles.sky}>
      <View style={styles.scene} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <Drawing {...sceneSize} shapes={houseScene(dark)} scale={scale} />
      </View>
      {name}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  sky: {
    flexGrow: 1,
    minHeight: 128,
    maxHeight: 280,
    marginTop: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: tones.primary.soft,
  },
  scene: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
}));
