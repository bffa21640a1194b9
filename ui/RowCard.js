import { StyleSheet, View } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE, TONES } from "../constants/palette";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Lettering from "./Lettering";
import LongTitle from "./LongTitle";
import Pill from "./Pill";
import Tappable from "./Tappable";

/**
 * A list row: an icon in a box, a title over a subtitle, and a figure over a pill. `leading` and
 * `trailing` are controls beside the tappable part, and `children` go below it. `source` is a
 * `{ text, partsAt }` under the title, for what the row is part of.
 */
export default function RowCard({
  tone = "plain",
  icon,
  iconGround,
  title,
  titlePartsAt,
  source,
  subtitle,
  figure,
  pill,
  leading,
  trailing,
  children,
  ...press
}) {
  const { ground, accent } = TONES[tone];
  const Body = press.onPress ? Tappable : View;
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
            {subtitle ? <Lettering kind="cardNote">{subtitle}</Lettering> : null}
          </View>
          {(figure || pill) && (
            <View style={styles.aside}>
              {figure && <Lettering kind="title">{figure}</Lettering>}
              {pill && <Pill tone={tone}>{pill}</Pill>}
            </View>
          )}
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
  aside: { alignItems: "flex-end", gap: GAP.tight, maxWidth: "40%" },
  below: { paddingHorizontal: GAP.gutter, paddingBottom: GAP.gutter, gap: GAP.small },
});
