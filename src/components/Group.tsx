import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './Group.styles';

export function GroupLabel({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="label"
      color="accentStrong"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

/** Puts a separator between each two rows. */
export function RowList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={styles.separator} />}
        {row}
      </Fragment>
    ));
}

interface GroupProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows. */
export function Group({ label, footnote, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View>
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <View style={styles.card}>
        <RowList>{children}</RowList>
      </View>
      {footnote !== undefined && (
        <AppText variant="metadata" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
