import CountdownCard from './CountdownCard';
import { t } from '../../includes/text';
import Banner from '../common/Banner';
import Dialog from '../common/Dialog';

export default function AlertCards({ alerts, saveFailed, onClose }) {
    return (
        <Dialog title={t('countdown.title')} onClose={onClose}>
            {saveFailed && <Banner text={t('countdown.notSaved')} />}
            {alerts.map(alert => <CountdownCard key={alert.id} alert={alert} />)}
        </Dialog>
    );
}
