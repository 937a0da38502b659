import type { ReactElement } from 'react';

import { jobPictures, type JobPicture } from '#contract';

import { JobDrawing } from '../../../components/commonJobs/JobDrawing';
import { makeStyles, radius, spacing } from '../../../components/theme';
import { Field, Row, Touchable } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

interface Props {
  value: JobPicture | undefined;
  onChange: (picture: JobPicture) => void;
}

export function PictureField({ value, onChange }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const label = t('catalogue.commonJobs.picture');
  return (
    <Field label={label}>
      <Row wrap gap="none" role="radiogroup" aria-label={label}>
        {jobPictures.map((picture) => (
          <Touchable
            key={picture}
            role="radio"
            aria-label={t(`catalogue.commonJobs.pictures.${picture}`)}
            aria-checked={picture === value}
            onPress={() => onChange(picture)}
            style={[styles.choice, picture === value && styles.chosen]}
          >
            <JobDrawing picture={picture} height={64} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  choice: {
    width: '33.33%',
    padding: 2,
    borderRadius: radius + spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: tones.primary.main },
}));
