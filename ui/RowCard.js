import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE, TONES } from "../constants/palette";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Lettering from "./Lettering";
import LongTitle from "./LongTitle";
import Pill from "./Pill";
import Tappable from "./Tappable";

// On a smaller screen, or with larger text, a figure and a pill leave the title no room.
const NARROWEST_FOR_TWO_COLUMNS = 330;

/**
 * A list row: an icon in a box, a title over a subtitle, and a figure over a pill. `leading` and
 * `trailing` are controls beside the tappable part, and `children` go below it. `source` is a
 * `{ text, partsAt }` under the title, for what the row is part of. `dot` is a colour to show
 * before the subtitle.
 */
export default function RowCard({
  tone = "plain",
  icon,
  iconGround,
  title,
  titlePartsAt,
  source,
  subtitle,
  dot,
  figure,
  pill,
  leading,
  trailing,
  children,
  ...press
}) {
  const { ground, accent } = TONES[tone];
  const Body = press.onPress ? Tappable : View;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = Boolean(figure && pill) && width / fontScale < NARROWEST_FOR_TWO_COLUMNS;
  const aside = (figure || pill) && (
    <View style={isStacked ? styles.stacked : styles.aside}>
      {figure && (
        <Lettering kind="title" style={!isStacked && styles.figure}>
          {figure}
        </Lettering>
      )}
      {pill && <Pill tone={tone}>{pill}</Pill>}
    </View>
  );
  return (
    <View style={[styles.card, { backgroundColor: ground }, tone === "active" && styles.active]}>
      <View style={styles.row}>
        {leading}
        <Body style={[styles.body, leading && styles.afterLeading]} {...press}>
          {icon && (
            <View style={[styles.iconBox, iconGround && { backgroundColor: iconGround }]}>
              <Glyph name={icon} color={iconGround ? PALETTE.ink : accent} />
            </View>
          )}
          <View style={styles.words}>
            <LongTitle kind="title" partsAt={titlePartsAt}>
              {title}
            </LongTitle>
            {source && (
              <LongTitle kind="cardNote" partsAt={source.partsAt}>
                {source.text}
              </LongTitle>
            )}
            {subtitle ? (
              <View style={styles.subtitle}>
                {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
                <Lettering kind="cardNote" style={styles.subtitleText}>
                  {subtitle}
                </Lettering>
              </View>
            ) : null}
            {isStacked && aside}
          </View>
          {!isStacked && aside}
        </Body>
        {trailing}
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.card, borderWidth: 1, borderColor: "transparent" },
  active: { borderColor: TONES.active.accent },
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.gutter,
    padding: GAP.gutter,
  },
  afterLeading: { paddingLeft: 0 },
  iconBox: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.box,
    backgroundColor: PALETTE.well,
  },
  words: { flex: 1, gap: GAP.hair },
  subtitle: { flexDirection: "row", alignItems: "center", gap: GAP.small },
  subtitleText: { flex: 1 },
  dot: { width: 12, height: 12, borderRadius: CORNER.round },
  figure: { textAlign: "right" },
  aside: { alignItems: "flex-end", gap: GAP.tight, maxWidth: "40%" },
  stacked: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: GAP.small },
  below: { paddingHorizontal: GAP.gutter, paddingBottom: GAP.gutter, gap: GAP.small },
});
