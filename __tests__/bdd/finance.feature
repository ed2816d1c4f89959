Feature: Financial progress

  Scenario: 7. Financial percentage computed
    Given a reviewer has opened the Finance tab of a project that costs 1,00,00,000
    When the reviewer adds a running bill of 30,00,000
    Then Finance shows 30.00%
