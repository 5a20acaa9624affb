import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { AndroidWidget } from './AndroidWidget';
import { describeWidget } from './content';
import { clockTime } from '../../rules/time';
import { widgetAt } from '../../rules/widget';
import { PALETTES } from '../../theme/palette';

const SNAPSHOT_KEY = 'widgetSnapshot';
// By the names that app.config.js gives the two widgets.
const SIZES = {
    SmallWidget: { serviceCount: 3, busCount: 1 },
    MediumWidget: { serviceCount: 4, busCount: 3 }
};

function draw(snapshot, { widgetName }) {
    const widget = widgetAt(snapshot, Date.now() + (snapshot?.clockOffset ?? 0));
    // The launcher is given a picture, which cannot tick. A clock time stays true where minutes would freeze.
    const content = describeWidget(snapshot, widget, bus => clockTime(bus.estimatedArrival));
    const inColours = colours => <AndroidWidget content={content} colours={colours} {...SIZES[widgetName]} />;

    return { light: inColours(PALETTES.light), dark: inColours(PALETTES.dark) };
}

export function answerRedraws() {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        renderWidget(draw(JSON.parse(await AsyncStorage.getItem(SNAPSHOT_KEY)), widgetInfo));
    });
}

export async function saveAndRedraw(snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await Promise.all(Object.keys(SIZES).map(widgetName => (
        requestWidgetUpdate({ widgetName, renderWidget: widgetInfo => draw(snapshot, widgetInfo) })
    )));
}
