// The accent is close to the red of "Nearly full", so it never colours a time, a load or a crowd level.
export const PALETTES = {
    light: {
        background: '#fff8f6',
        card: '#fff8f6',
        row: '#f2ddd7',
        outline: '#90746d',
        text: '#251815',
        muted: '#5d4039',
        accent: '#a03a28',
        onAccent: '#ffffff',
        accentFill: '#ffd8cf',
        green: '#256b3a',
        greenFill: '#dbf6df',
        amber: '#9a5b00',
        amberFill: '#fff0cf',
        // The amber above reaches only 4.2:1 on a row.
        amberOnRow: '#874f00',
        red: '#b3131b',
        redFill: '#ffe3e3',
        offline: '#4b5563',
        offlineFill: '#e5e7eb',
        busStop: '#1565d8',
        scrim: 'rgba(37, 24, 21, 0.45)'
    },
    dark: {
        background: '#080403',
        card: '#120d0c',
        row: '#3b2925',
        outline: '#a98e86',
        text: '#fff7f4',
        muted: '#d7bdb6',
        accent: '#ffb4a8',
        onAccent: '#5d170e',
        accentFill: '#7e2b20',
        green: '#a7eab1',
        greenFill: '#12351c',
        amber: '#ffd28a',
        amberFill: '#3a2807',
        amberOnRow: '#ffd28a',
        red: '#ff8585',
        redFill: '#4a0d10',
        offline: '#d1d5db',
        offlineFill: '#30343b',
        busStop: '#4d94ff',
        scrim: 'rgba(0, 0, 0, 0.65)'
    }
};
