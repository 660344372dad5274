// A desktop has nothing that vibrates.
export default { accept: () => {}, refuse: () => {} };
