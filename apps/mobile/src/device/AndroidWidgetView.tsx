import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { joinDetails } from '../i18n/formatters';
import type { WidgetEntry } from '../lib/widgetTimeline';
import type { ColorName } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/dimensions';
import { textVariants, type TextVariant } from '../theme/typography';

type Props = { entry: WidgetEntry; colors: Record<ColorName, string> };

/** The library calls this as a plain function and draws native views, so it cannot use hooks. */
export function AndroidWidgetView({ entry, colors }: Props) {
  const getColor = (name: ColorName) => colors[name] as HexColor;
  const getTextStyle = (variant: TextVariant, colorName: ColorName) => ({
    fontFamily: textVariants[variant].fontFamily,
    fontSize: textVariants[variant].fontSize,
    color: getColor(colorName),
  });

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: radius.sheet,
        backgroundColor: getColor('card'),
      }}
    >
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: entry.url }}
        accessibilityLabel={joinDetails(entry.label, entry.title, entry.detail)}
        style={{
          flex: 1,
          width: 'match_parent',
          paddingTop: spacing.lg,
          paddingHorizontal: spacing.lg,
        }}
      >
        <TextWidget text={entry.label} style={getTextStyle('caption', 'textSecondary')} />
        <TextWidget
          text={entry.title}
          maxLines={entry.detail ? 2 : 3}
          truncate="END"
          style={getTextStyle('strong', 'text')}
        />
        <TextWidget text={entry.detail} style={getTextStyle('label', 'textSecondary')} />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: entry.tasksUrl }}
        accessibilityLabel={entry.tasksText || entry.title}
        style={{
          width: 'match_parent',
          height: sizes.control,
          justifyContent: 'center',
          paddingHorizontal: spacing.lg,
        }}
      >
        <TextWidget text={entry.tasksText} style={getTextStyle('label', 'accent')} />
      </FlexWidget>
    </FlexWidget>
  );
}
