import {useEffect, useState} from 'react';
import {View} from 'react-native';
import layout from 'common/layout';
import {DOUBLE_TAP_MS} from 'theme/metrics';

/** Ignores touches just after it mounts, which were aimed at the button that it replaced. */
const TapGuard = ({style, children}) => {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return <View style={[style, isGuarding && layout.inert]}>{children}</View>;
};

export default TapGuard;
