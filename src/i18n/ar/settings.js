export default { chooseGovernorate: 'اختر محافظتك' };
