import { reinstateAccount } from './reinstateAccount';
import { requestBreachReview } from './requestBreachReview';
import { upholdBreach } from './upholdBreach';

export const breachCallables = { reinstateAccount, requestBreachReview, upholdBreach };
