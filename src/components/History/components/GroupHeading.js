import AppText from 'common/AppText/AppText';
import useStyles from '../styles';

const GroupHeading = props => (
  <AppText
    {...props}
    role="heading"
    aria-level={2}
    variant="label"
    tone="mutedInk"
    style={useStyles().groupHeading}
  />
);

export default GroupHeading;
