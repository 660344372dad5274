export default { chooseGovernorate: 'Choose your governorate' };
