const AlertSettings = () => null;

export default AlertSettings;
