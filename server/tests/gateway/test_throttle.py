from relaywatch.gateway.throttle import TokenBucket


def take_tokens(token_bucket, now, count):
    return [max(0, token_bucket.take_token(now)) for _ in range(count)]


def test_tokens_past_the_capacity_are_spaced_at_the_rate():
    assert take_tokens(TokenBucket(rate_per_sec=2, capacity=3), now=100, count=5) == [0, 0, 0, 0.5, 1]


def test_idle_time_restores_no_more_than_the_capacity():
    token_bucket = TokenBucket(rate_per_sec=2, capacity=3)
    take_tokens(token_bucket, now=100, count=3)

    assert take_tokens(token_bucket, now=1000, count=4) == [0, 0, 0, 0.5]
