import RoundButton from './RoundButton';
import { addFavourite, useIsFavourite } from '../../includes/live/favourites';

export default function StarButton({ favourite, label }) {
    const saved = useIsFavourite(favourite);

    return (
        <RoundButton
            icon={saved ? 'star' : 'star-outline'}
            tone={saved ? 'accent' : 'text'}
            label={label}
            aria-pressed={saved}
            accessibilityState={{ selected: saved }}
            onPress={() => addFavourite(favourite)}
        />
    );
}
