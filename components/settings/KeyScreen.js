import KeyCard from './KeyCard';
import PaperPage from './PaperPage';
import { t } from '../../includes/text';

/** The first screen of a phone build that was made without a key. */
export default function KeyScreen() {
    return <PaperPage tab title={t('appName')}><KeyCard /></PaperPage>;
}
