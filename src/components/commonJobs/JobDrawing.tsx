import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { JobPicture } from '#contract';

import { radius, sceneColors, useTheme } from '../theme';
import { Drawing } from '../ui';
import { jobScenes, jobSceneSize } from './jobScenes';

interface Props {
  picture: JobPicture;
  height: number;
  /** Left out, it fills its parent. */
  width?: DimensionValue;
}

function JobDrawingView({ picture, height, width = '100%' }: Props): ReactElement {
  const { dark, tones } = useTheme();
  // A newer server may name a picture that this app cannot draw.
  const { tone, draw } = jobScenes[picture in jobScenes ? picture : 'toolbox'];
  return (
    <View style={[styles.frame, { width, height, backgroundColor: tones[tone].soft }]}>
      <Drawing
        {...jobSceneSize}
        shapes={draw(sceneColors[dark ? 'night' : 'day'])}
        scale={height / jobSceneSize.height}
      />
    </View>
  );
}

export const JobDrawing = memo(JobDrawingView);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden', borderRadius: radius },
});
