import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../utils/device/types';
import { useT } from '../../utils/i18n';
import { fullRadius, makeStyles, radius, spacing, touchTarget, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useWaitsForConnection } from './offline';
import { PhotoSourceDialog } from './PhotoSourceDialog';
import { PhotoThumb, thumbSize } from './PhotoThumb';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickedPhoto {
  id: string;
  uri: string;
  thumbnailUri?: string;
  /** A missing one is gone from both the device and the server, and can only be removed. */
  status: 'uploading' | 'failed' | 'missing' | 'done';
  /** From 0 to 1. */
  progress?: number;
}

interface Props extends FieldProps {
  photos: readonly PickedPhoto[];
  max: number;
  onAdd: (files: LocalFile[]) => void;
  onRetry: (id: string) => void;
  onRemove: (id: string) => void;
}

export function PhotoPicker({
  photos,
  max,
  onAdd,
  onRetry,
  onRemove,
  ...frame
}: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const offline = useWaitsForConnection(true);
  const [choosing, setChoosing] = useState(false);
  const failed = photos.some((photo) => photo.status === 'failed');
  return (
    <Field
      {...frame}
      hint={offline ? t('common.needsConnection') : frame.hint}
      error={frame.error ?? (failed ? t('common.uploadFailed') : undefined)}
    >
      <Row wrap align="flex-start">
        {photos.map((photo, index) => (
          <Tile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRetry={() => onRetry(photo.id)}
            onRemove={() => onRemove(photo.id)}
          />
        ))}
        {photos.length < max && (
          <Touchable
            disabled={offline}
            onPress={() => setChoosing(true)}
            style={[styles.add, offline && styles.disabled]}
          >
            <Icon name="camera-plus-outline" tone="primary" />
            <Text variant="caption" bold tone="primary" align="center">
              {t('common.addPhoto')}
            </Text>
          </Touchable>
        )}
      </Row>
      <PhotoSourceDialog
        visible={choosing}
        limit={max - photos.length}
        onPicked={onAdd}
        onDismiss={() => setChoosing(false)}
      />
    </Field>
  );
}

interface TileProps {
  photo: PickedPhoto;
  number: number;
  onRetry: () => void;
  onRemove: () => void;
}

function Tile({ photo, number, onRetry, onRemove }: TileProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { ground } = useTheme();
  const label = t('common.photoNumber', { number });
  const percent = Math.round((photo.progress ?? 0) * 100);
  return (
    <View>
      {photo.status === 'missing' ? (
        <View style={[styles.add, styles.missing]}>
          <Icon name="image-off-outline" tone="error" />
          <Text variant="caption" bold tone="error" align="center">
            {label}
          </Text>
        </View>
      ) : (
        <PhotoThumb uri={photo.uri} thumbnailUri={photo.thumbnailUri} label={label} />
      )}
      {photo.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.uploadingPhoto', { number })}
          aria-valuenow={percent}
          style={styles.veil}
        >
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
      {photo.status === 'failed' && (
        <View style={styles.veil}>
          <IconButton
            icon="refresh"
            filled
            tone="error"
            label={t('common.retryPhoto', { number })}
            onPress={onRetry}
          />
        </View>
      )}
      <Touchable
        aria-label={t('common.removePhoto', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={16} color={ground} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ outline, surface, scrim, ink, tones }) => ({
  add: {
    minWidth: thumbSize,
    minHeight: thumbSize,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: outline,
    backgroundColor: surface,
  },
  missing: { borderColor: tones.error.main },
  disabled: { opacity: 0.5 },
  veil: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius,
    backgroundColor: scrim,
  },
  track: {
    height: 6,
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: fullRadius,
    backgroundColor: surface,
  },
  progress: { height: '100%', backgroundColor: tones.primary.main },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fullRadius,
  },
  cross: { padding: spacing.xs, borderRadius: fullRadius, backgroundColor: ink },
}));
