export const getUniqueId = async () => 'dd96dec43fb81c97';

export const getBundleId = () => 'app.bankrates.egypt';
