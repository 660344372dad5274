import bus from '../../../../assets/markers/bus.svg';
import chosen from '../../../../assets/markers/chosen-stop.svg';
import own from '../../../../assets/markers/own-stop.svg';
import parkedBus from '../../../../assets/markers/parked-bus.svg';
import plain from '../../../../assets/markers/stop.svg';

export default { bus, chosen, own, parkedBus, plain };
