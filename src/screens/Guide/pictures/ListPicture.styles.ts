import { createSystemStylesHook, ROW } from './systemLook';

export const useStyles = createSystemStylesHook(look => ({
  rootTitle: { marginLeft: 3 },
  titleBar: { ...ROW, height: 24 },
  title: look.isIos
    ? { flex: 1, marginRight: 17, textAlign: 'center' }
    : { marginLeft: 10 },
}));
